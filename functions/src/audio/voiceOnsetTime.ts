import { clamp, meanBy, range, windowed } from 'es-toolkit';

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
const NOISE_PERCENTILE = 0.6;
/** A release exceeds the noise of a 500 Hz band by this multiple. Wider bands fluctuate less. */
const MIN_EXCESS_OVER_NOISE = 1.6;
/** A sound more than 45 dB under the vowel is not part of the release. */
const MIN_RELEASE_POWER_RATIO = 10 ** -4.5;
/** Quiet frames count against an earlier sound, so that a lip smack is not taken for the burst. */
const QUIET_FRAME_EVIDENCE = -1 / 3;
/** A sound that is followed by more silence than this is a click, not a burst. */
const MAX_RELEASE_GAP_FRAMES = 12;

/** The part of the pause after a segment in which the noise is measured, past the reverberation. */
const PAUSE_NOISE_START_MS = 100;
const PAUSE_NOISE_END_MS = 250;
/** The part of the pause before the voicing that is searched for another voice. */
const OTHER_VOICE_START_MS = -240;
const OTHER_VOICE_END_MS = -30;
const MAX_OTHER_VOICE_LEVEL_UNDER_VOWEL_DB = 42;
const VOWEL_MS = 120;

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

function measurePeakDb(samples: Float32Array): number {
  return Math.max(...measureLevels(samples, 30));
}

function findFirstVowelMs(samples: Float32Array, { startMs, endMs }: SpeechSegment): number | null {
  const searchedSamples = sliceSamples(
    samples,
    startMs,
    Math.min(endMs, startMs + VOWEL_SEARCH_MS),
  );
  const peakDb = measurePeakDb(searchedSamples);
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

/** A voice in the background, as from a television, looks like aspiration. */
function hasOtherVoice(samples: Float32Array, voicingMs: number): boolean {
  const vowelDb = measurePeakDb(sliceSamples(samples, voicingMs, voicingMs + VOWEL_MS));
  const lead = sliceSamples(
    samples,
    voicingMs + OTHER_VOICE_START_MS,
    voicingMs + OTHER_VOICE_END_MS,
  );
  return findVoicedTimeMs(lead, vowelDb - MAX_OTHER_VOICE_LEVEL_UNDER_VOWEL_DB) !== null;
}

/** Over 1 when `frame` is loud enough in some band to be part of the release. */
function getExcessRatio(bands: ReleaseBand[], frame: number): number {
  return Math.max(
    ...bands.map(
      ({ powers, noisePower, minExcessPower }) => (powers[frame] - noisePower) / minExcessPower,
    ),
  );
}

function hasReleaseGap(bands: ReleaseBand[], burstFrame: number, voicingFrame: number): boolean {
  const isQuiet = range(burstFrame, voicingFrame).map((frame) => getExcessRatio(bands, frame) <= 1);
  return windowed(isQuiet, MAX_RELEASE_GAP_FRAMES + 1).some((frames) => frames.every(Boolean));
}

/** Walks back from the voicing to the frame at which the summed evidence of a release peaks. */
function findBurstFrame(bands: ReleaseBand[], voicingFrame: number): number | null {
  const firstFrame = Math.max(MIN_LEAD_FRAMES, voicingFrame - MAX_RELEASE_FRAMES);
  let best = { frame: voicingFrame, evidence: 0 };
  let evidence = 0;
  for (let frame = voicingFrame - 1; frame >= firstFrame; frame--) {
    evidence += clamp((getExcessRatio(bands, frame) - 1) / 2, QUIET_FRAME_EVIDENCE, 1);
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
  const voicingMs = startMs + voicingFrame * FRAME_MS;
  if (hasOtherVoice(samples, voicingMs)) return null;

  // A recorder can start with digital silence, so the noise after the speech is measured too.
  const pausePowers = measureBandPowers(
    sliceSamples(samples, segment.endMs + PAUSE_NOISE_START_MS, segment.endMs + PAUSE_NOISE_END_MS),
    BAND_EDGES_HZ.slice(1),
    FRAME_MS,
  );
  const minReleasePower = vowelPower * MIN_RELEASE_POWER_RATIO;
  const noiseFrameCount = Math.max(MIN_NOISE_FRAMES, voicingFrame - MAX_RELEASE_FRAMES);
  const bands = releasePowers.map((powers, index): ReleaseBand => {
    const noisePower = Math.max(
      getPercentile(powers.subarray(0, noiseFrameCount), NOISE_PERCENTILE),
      getPercentile(pausePowers[index], NOISE_PERCENTILE),
    );
    const relativeWidth = (BAND_EDGES_HZ[index + 2] - BAND_EDGES_HZ[index + 1]) / 500;
    const noiseFluctuation = (noisePower * MIN_EXCESS_OVER_NOISE) / Math.sqrt(relativeWidth);
    return { powers, noisePower, minExcessPower: Math.max(noiseFluctuation, minReleasePower) };
  });
  const burstFrame = findBurstFrame(bands, voicingFrame);
  if (burstFrame === null) return null;

  const isNoisy =
    meanBy(bands, ({ noisePower }) => noisePower) * MIN_EXCESS_OVER_NOISE > minReleasePower;
  // In noise, weak aspiration also leaves a gap.
  if (!isNoisy && hasReleaseGap(bands, burstFrame, voicingFrame)) return null;
  return { burstMs: startMs + burstFrame * FRAME_MS, voicingMs, isNoisy };
}
