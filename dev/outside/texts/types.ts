/** A message on the stand-in mobile network, in either direction. */
export interface MobileMessage {
  /** True if the server sent it. */
  isFromServer: boolean;
  protocol: 'SMS' | 'MMS';
  from: string;
  /** The one recipient of this copy. */
  to: string;
  /** Every recipient that the message shows. */
  members: string[];
  text: string;
  files: { contentType: string; url: string }[];
}

/** An entry of `GET /outside/texts`. */
export interface SubmittedText {
  from: string;
  to: string;
  text: string;
  encoding: 'GSM-7' | 'UCS-2';
  segments: number;
}

/** The carrier reports every text to this number as undeliverable. */
export const UNREACHABLE_NUMBER = '+13035550100';
