import { clamp, meanBy } from 'es-toolkit';

import { measureBandPowers } from './bandPowers';
import { sliceSamples } from './duration';
import { getPercentile, measureLevels } from './levels';
import type { SpeechSegment } from './speechSegments';
import { findVoicedTimeMs } from './voicing';

const FRAME_MS = 2;
/** The first band shows the voicing. The others show the release: burst and aspiration. */
const BAND_EDGES_HZ = [125, 500, 1000, 1500, 2250, 4000];

const VOWEL_SEARCH_MS = 900;
const MAX_VOWEL_LEVEL_UNDER_PEAK_DB = 20;
/** The audio that is analyzed before and after the first voiced window. */
const LEAD_MS = 400;
const TRAIL_MS = 40;

/** Voicing starts where the first band comes within 8 dB of its power in the vowel. */
const MIN_VOICING_POWER_RATIO = 10 ** -0.8;
/** The power dips between the glottal pulses of a low voice. */
const MAX_PULSE_GAP_FRAMES = 6;

const MAX_RELEASE_FRAMES = 75;
/** With less audio before the burst, the recording may have started within the release. */
const MIN_LEAD_FRAMES = 6;
const MIN_NOISE_FRAMES = 36;
/** A release exceeds the noise of a 500 Hz band by this multiple. Wider bands fluctuate less. */
const MIN_EXCESS_OVER_NOISE = 1.6;
/** A sound more than 45 dB under the vowel is not part of the release. */
const MIN_RELEASE_POWER_RATIO = 10 ** -4.5;
/** Quiet frames count against an earlier sound, so that a lip smack is not taken for the burst. */
const QUIET_FRAME_EVIDENCE = -1 / 3;

export interface VoiceOnset {
  burstMs: number;
  voicingMs: number;
  /** True when the noise could hide weak aspiration, so that the burst may be earlier. */
  isNoisy: boolean;
}

interface ReleaseBand {
  powers: Float32Array;
  noisePower: number;
  /** The power over `noisePower` at which a frame starts to count as part of the release. */
  minExcessPower: number;
}

function findFirstVowelMs(samples: Float32Array, { startMs, endMs }: SpeechSegment): number | null {
  const searchedSamples = sliceSamples(
    samples,
    startMs,
    Math.min(endMs, startMs + VOWEL_SEARCH_MS),
  );
  const peakDb = Math.max(...measureLevels(searchedSamples, 30));
  const offsetMs = findVoicedTimeMs(searchedSamples, peakDb - MAX_VOWEL_LEVEL_UNDER_PEAK_DB);
  return offsetMs === null ? null : startMs + offsetMs;
}

function findVoicingFrame(powers: Float32Array, vowelPower: number): number {
  let voicingFrame = powers.lastIndexOf(vowelPower);
  for (
    let frame = voicingFrame;
    frame >= Math.max(0, voicingFrame - MAX_PULSE_GAP_FRAMES);
    frame--
  ) {
    if (powers[frame] >= vowelPower * MIN_VOICING_POWER_RATIO) voicingFrame = frame;
  }
  return voicingFrame;
}

/** Walks back from the voicing to the frame at which the summed evidence of a release peaks. */
function findBurstFrame(bands: ReleaseBand[], voicingFrame: number): number | null {
  const firstFrame = Math.max(MIN_LEAD_FRAMES, voicingFrame - MAX_RELEASE_FRAMES);
  let best = { frame: voicingFrame, evidence: 0 };
  let evidence = 0;
  for (let frame = voicingFrame - 1; frame >= firstFrame; frame--) {
    const excessRatios = bands.map(
      ({ powers, noisePower, minExcessPower }) => (powers[frame] - noisePower) / minExcessPower,
    );
    evidence += clamp((Math.max(...excessRatios) - 1) / 2, QUIET_FRAME_EVIDENCE, 1);
    if (evidence > best.evidence) best = { frame, evidence };
  }
  // A sound that fills the whole search range is a breath, not a release.
  return best.frame > firstFrame + 1 ? best.frame : null;
}

/** Locates the burst and the voicing of the stop that starts `segment`, or returns null. */
export function measureVoiceOnset(
  samples: Float32Array,
  segment: SpeechSegment,
): VoiceOnset | null {
  const vowelMs = findFirstVowelMs(samples, segment);
  if (vowelMs === null) return null;
  const startMs = Math.max(0, vowelMs - LEAD_MS);
  const [voicingPowers, ...releasePowers] = measureBandPowers(
    sliceSamples(samples, startMs, vowelMs + TRAIL_MS),
    BAND_EDGES_HZ,
    FRAME_MS,
  );

  const vowelPower = Math.max(...voicingPowers.subarray((vowelMs - startMs) / FRAME_MS));
  const voicingFrame = findVoicingFrame(voicingPowers, vowelPower);

  const minReleasePower = vowelPower * MIN_RELEASE_POWER_RATIO;
  const noiseFrameCount = Math.max(MIN_NOISE_FRAMES, voicingFrame - MAX_RELEASE_FRAMES);
  const bands = releasePowers.map((powers, index): ReleaseBand => {
    const noisePower = getPercentile(powers.subarray(0, noiseFrameCount), 0.6);
    const relativeWidth = (BAND_EDGES_HZ[index + 2] - BAND_EDGES_HZ[index + 1]) / 500;
    const noiseFluctuation = (noisePower * MIN_EXCESS_OVER_NOISE) / Math.sqrt(relativeWidth);
    return { powers, noisePower, minExcessPower: Math.max(noiseFluctuation, minReleasePower) };
  });
  const burstFrame = findBurstFrame(bands, voicingFrame);
  if (burstFrame === null) return null;

  return {
    burstMs: startMs + burstFrame * FRAME_MS,
    voicingMs: startMs + voicingFrame * FRAME_MS,
    isNoisy:
      meanBy(bands, ({ noisePower }) => noisePower) * MIN_EXCESS_OVER_NOISE > minReleasePower,
  };
}
