export { createAzureSpeechAssessor } from './assessor';
export { type AzureConfig, getAzureOrigins } from './config';
export { createAzureSpeechSynthesizer } from './synthesizer';
