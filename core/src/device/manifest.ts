// Everything one player needs to run by itself. Small: it names programmes by hash.
import type { DateRange } from '../content/programme';
import type { ProgrammeType } from '../content/refs';

export type ManifestProgramme = {
  type: ProgrammeType;
  id: string;
  /** SHA-256 of the programme's JSON, in hex. */
  hash: string;
  /** The days on which it has something to play. Empty if it never has. */
  playable: DateRange[];
};

export type ManifestRule = {
  id: string;
  content_id: string;
  start_date: string;
  end_date: string | null;
  start_time: string;
  end_time: string;
  weekdays: number[];
  priority: number;
};

export type ManifestTakeover = {
  id: string;
  content_id: string;
  starts_at: string;
  ends_at: string | null;
};

/** What decides what plays when. Rules and takeovers are oldest first. */
export type Plan = {
  time_zone: string;
  takeovers: ManifestTakeover[];
  rules: ManifestRule[];
  assigned_id: string | null;
  /** By id: every programme named above. */
  content: Record<string, ManifestProgramme>;
};

export type Rotation = 0 | 90 | 180 | 270;

export type PairedManifest = Plan & {
  state: 'paired';
  screen_id: string;
  /** Rises with every change to this screen's manifest. */
  version: number;
  name: string;
  /** Clockwise degrees by which the player turns its picture. */
  rotation: Rotation;
};

export type PairingManifest = {
  state: 'pairing';
  screen_id: null;
  version: 0;
  /** Renewed by the server once it has expired. */
  pair_code: string;
  expires_at: string;
  /** Opens the app's pair form with the code filled in. */
  pair_url: string;
};

export type Manifest = PairedManifest | PairingManifest;
