/** As dialled inside Saudi Arabia. The operator confirms them before each release. */
export const EMERGENCY_NUMBERS = [
  { service: 'emergency', number: '911', icon: 'alarm-light' },
  { service: 'ambulance', number: '997', icon: 'ambulance' },
  { service: 'police', number: '999', icon: 'police-badge' },
  { service: 'fire', number: '998', icon: 'fire-truck' },
  { service: 'traffic', number: '993', icon: 'car-emergency' },
] as const;

export const ADVICE_NUMBERS = [
  { service: 'health', number: '937', icon: 'stethoscope' },
  { service: 'pilgrimCare', number: '1966', icon: 'face-agent' },
  { service: 'consulate', number: '+90 312 292 29 29', icon: 'passport' },
] as const;
