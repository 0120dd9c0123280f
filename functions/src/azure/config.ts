interface AzureOrigins {
  recognitionOrigin: string;
  synthesisOrigin: string;
}

export interface AzureConfig extends AzureOrigins {
  key: string;
}

/** `region` is that of the Speech resource, such as `koreacentral`. */
export function getAzureOrigins(region: string): AzureOrigins {
  if (!/^[a-z0-9]+$/.test(region)) {
    throw new Error(`region: expected an Azure region such as "koreacentral", got "${region}"`);
  }
  return {
    recognitionOrigin: `https://${region}.stt.speech.microsoft.com`,
    synthesisOrigin: `https://${region}.tts.speech.microsoft.com`,
  };
}
