/** The package ships no types. These cover the part of its API that we call. */
declare module '@echogarden/espeak-ng-emscripten' {
  export interface EspeakWorker {
    get_samplerate: () => number;
    set_voice: (voiceName: string) => number;
    set_rate: (wordsPerMinute: number) => void;
    /** Calls `onChunk` synchronously, once for each chunk of 16-bit PCM. */
    synthesize: (ssml: string, onChunk: (chunk: Int16Array) => void) => void;
  }

  export default function loadEspeak(): Promise<{ eSpeakNGWorker: new () => EspeakWorker }>;
}
