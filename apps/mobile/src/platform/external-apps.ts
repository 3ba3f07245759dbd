import type { Coordinates } from '@family-safety/contract/geometry';

/** Hands a task to another app of the phone. Each method rejects if no app can take it. */
export interface ExternalApps {
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  openDirections(destination: Coordinates): Promise<void>;
  /** Opens the phone's dialler with `phoneNumber`, which is in E.164 format. */
  dialNumber(phoneNumber: string): Promise<void>;
  /** Opens the phone's messaging app with a draft to `phoneNumber`, which is in E.164 format. The user sends it. */
  sendSms(phoneNumber: string, text: string): Promise<void>;
  openWebPage(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
