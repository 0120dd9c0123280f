import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { analyzeText } from '@ttobak/korean';

const KEY = 'loopback-azure-key';
const RECOGNITION_PATH = '/speech/recognition/conversation/cognitiveservices/v1';
const SYNTHESIS_PATH = '/cognitiveservices/v1';
const PHONEME_TICKS = 800_000;
const SYNTHESIS_BYTE_COUNT = 600;
/** Scores differ within a word, because equal scores are not attributed to a phoneme. */
const PHONEME_SCORES = [96, 94, 98];

/** `failing` answers 503, `throttling` 429, `hanging` never, and `disconnecting` drops the socket. */
type AzureMode = 'success' | 'failing' | 'throttling' | 'hanging' | 'disconnecting';
type Operation = 'assessment' | 'recognition' | 'synthesis';
/** A mode, or a literal response. A body other than a Buffer is sent as JSON. */
type AzureReply = AzureMode | { status?: number; body?: object };

export interface AzureRequest {
  operation: Operation;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** A synthetic body in the flat REST shape, with unnamed phonemes as for ko-KR. */
function createAssessmentBody(referenceText: string) {
  const { words, syllables, phonemes } = analyzeText(referenceText);
  const entries = phonemes.map((_, index) => ({
    Phoneme: '',
    Offset: index * PHONEME_TICKS,
    Duration: PHONEME_TICKS,
    AccuracyScore: PHONEME_SCORES[index % PHONEME_SCORES.length],
  }));
  const Words = words.map((word, wordIndex) => {
    const Phonemes = entries.filter(
      (_, index) => syllables[phonemes[index].syllableIndex].wordIndex === wordIndex,
    );
    return {
      Word: word.reading,
      Offset: Phonemes[0].Offset,
      Duration: Phonemes.length * PHONEME_TICKS,
      AccuracyScore: PHONEME_SCORES[0],
      ErrorType: 'None',
      Phonemes,
    };
  });
  return { RecognitionStatus: 'Success', NBest: [{ Lexical: referenceText, Words }] };
}

export function getAssessmentParameters({ headers }: AzureRequest) {
  return JSON.parse(Buffer.from(String(headers['pronunciation-assessment']), 'base64').toString());
}

/** The documented status for a malformed request, or undefined for a valid one. */
function getErrorStatus({ operation, url, headers, body }: AzureRequest, key: string) {
  if (![RECOGNITION_PATH, SYNTHESIS_PATH].includes(url.pathname)) return 404;
  if (!headers['ocp-apim-subscription-key']) return 403;
  if (headers['ocp-apim-subscription-key'] !== key) return 401;
  if (operation === 'synthesis') {
    if (headers['content-type'] !== 'application/ssml+xml') return 415;
    return headers['x-microsoft-outputformat'] && headers['user-agent'] ? undefined : 400;
  }
  const isWav = body.toString('ascii', 0, 4) === 'RIFF';
  return isWav && url.searchParams.has('language') ? undefined : 400;
}

function sendResponse(response: ServerResponse, status: number, body?: object) {
  const isAudio = Buffer.isBuffer(body);
  response.writeHead(status, { 'Content-Type': isAudio ? 'audio/mpeg' : 'application/json' });
  response.end(isAudio ? body : JSON.stringify(body));
}

/**
 * Starts a loopback server that answers as Azure Speech is documented to. It does not listen to the
 * audio: every response is synthetic. Port 0 selects a free port.
 */
export async function startAzureServer({ port = 0, key = KEY } = {}) {
  const httpServer = createServer().listen(port, '127.0.0.1');
  await once(httpServer, 'listening');
  const origin = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const server = {
    config: { key, recognitionOrigin: origin, synthesisOrigin: origin },
    requests: [] as AzureRequest[],
    mode: 'success' as AzureMode,
    /** The result of plain recognition. Null answers `NoMatch`. */
    transcript: null as string | null,
    /** Overrides `mode` for each request for which it returns a reply. */
    getReply: (_request: AzureRequest): AzureReply | undefined => undefined,
    reset() {
      Object.assign(server, {
        requests: [],
        mode: 'success',
        transcript: null,
        getReply: () => undefined,
      });
    },
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };

  function createSuccessBody(request: AzureRequest) {
    if (request.operation === 'assessment') {
      return createAssessmentBody(getAssessmentParameters(request).ReferenceText);
    }
    if (request.operation === 'recognition') {
      return server.transcript === null
        ? { RecognitionStatus: 'NoMatch' }
        : { RecognitionStatus: 'Success', NBest: [{ Lexical: server.transcript }] };
    }
    // Not playable audio: only its length, which grows as the rate falls, is meaningful.
    const rate = Number(/<prosody rate="([\d.]+)">/.exec(request.body.toString())?.[1] ?? 1);
    return Buffer.alloc(Math.round(SYNTHESIS_BYTE_COUNT / rate));
  }

  httpServer.on('request', async (message, response) => {
    const { headers } = message;
    const url = new URL(message.url, origin);
    const recognitionOperation = headers['pronunciation-assessment'] ? 'assessment' : 'recognition';
    const operation = url.pathname === SYNTHESIS_PATH ? 'synthesis' : recognitionOperation;
    const request: AzureRequest = { operation, url, headers, body: await buffer(message) };
    server.requests.push(request);

    const errorStatus = getErrorStatus(request, key);
    const reply = errorStatus ? { status: errorStatus } : (server.getReply(request) ?? server.mode);
    if (typeof reply === 'object') sendResponse(response, reply.status ?? 200, reply.body);
    else if (reply === 'success') sendResponse(response, 200, createSuccessBody(request));
    else if (reply === 'failing') sendResponse(response, 503);
    else if (reply === 'throttling') sendResponse(response, 429);
    else if (reply === 'disconnecting') response.destroy();
  });

  return server;
}
