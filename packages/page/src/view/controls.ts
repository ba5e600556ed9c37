// The views only draw. In the browser they are handed these controls; on the server they get none.
import type { Amount, SelectionChange } from '@sales-proposal/core';
import type { Ref } from 'preact';
import type { Album } from './photo';

export interface LineControls {
  /** Gives false when the choice is refused. */
  onChoose: (change: SelectionChange) => boolean;
  onExpand: (lineId: string) => void;
  onView: (album: Album) => void;
}

/** What the provider changed while the client had the page open. */
export interface EditSummary {
  sentences: string[];
  /** The provider's words on a new version. */
  note: string | null;
  /** The total that the client last tried to sign. */
  totalBefore: Amount;
  currencyBefore: string;
  /** The ids of changed lines, and "headcount", "notes", "payments" or "terms". */
  marked: string[];
}

export type SignField = 'signerName' | 'signerEmail' | 'strokes';
export type SignProblems = Partial<Record<SignField | 'form', string>>;

/** Where the form's own button stands. */
export type SubmitPlace = 'away' | 'behind-bar' | 'in-view';

export interface SignControls {
  formRef: Ref<HTMLFormElement>;
  canvasRef: Ref<HTMLCanvasElement>;
  problems: SignProblems;
  hasInk: boolean;
  sending: boolean;
  /** True while the submit button takes no tap, just after the proposal changed under it. */
  isHeld: boolean;
  submitPlace: SubmitPlace;
  onJump: (event: Event) => void;
  onEdit: (field: SignField) => void;
  onClear: () => void;
  onUseTypedName: () => void;
  onSubmit: (event: Event) => void;
}

export interface Controls {
  lines: LineControls;
  sign: SignControls;
  changes: EditSummary | null;
  /** The line's id, or HEADCOUNT, whose last change would have taken the total past its limit. */
  overLimit: string | null;
}
