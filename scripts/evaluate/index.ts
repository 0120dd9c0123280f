import { runSuites } from '../report';
import { evaluateAlignment } from './evaluateAlignment';
import { evaluateDailySentences } from './evaluateDailySentences';
import { evaluateDecoding } from './evaluateDecoding';
import { evaluateFluency } from './evaluateFluency';
import { evaluateLocalAssessor } from './evaluateLocalAssessor';
import { evaluatePronunciation } from './evaluatePronunciation';
import { evaluateVoiceOnsetTime } from './evaluateVoiceOnsetTime';

void runSuites({
  pronunciation: evaluatePronunciation,
  decoding: evaluateDecoding,
  alignment: evaluateAlignment,
  voiceOnsetTime: evaluateVoiceOnsetTime,
  fluency: evaluateFluency,
  dailySentences: evaluateDailySentences,
  localAssessor: evaluateLocalAssessor,
});
