/** The caption under the record button, for each recording status. */
export const STATUS_KEYS = {
  idle: 'recording.hold',
  starting: 'recording.starting',
  recording: 'recording.listening',
  scoring: 'recording.scoring',
} as const;
