// The views only draw. In the browser they are handed these controls; on the server they get none.
import type { ComponentType, Ref } from 'preact';
import type { LineRowProps } from './line-row';

export interface Choice {
  lineId: string;
  selected: boolean;
  quantity?: number;
}

export interface LineControls {
  /** Gives false when the choice is refused. */
  onChoose: (choice: Choice) => boolean;
  onExpand: (lineId: string) => void;
}

/** What the provider changed while the client had the page open. */
export interface Changes {
  sentences: string[];
  total: string;
  /** The ids of changed lines, and "notes" or "terms". */
  marked: string[];
}

export type SignField = 'signerName' | 'signerEmail' | 'strokes';
export type SignProblems = Partial<Record<SignField | 'form', string>>;

export interface SignControls {
  formRef: Ref<HTMLFormElement>;
  canvasRef: Ref<HTMLCanvasElement>;
  problems: SignProblems;
  hasInk: boolean;
  sending: boolean;
  submitInView: boolean;
  onJump: (event: Event) => void;
  onEdit: (field: SignField) => void;
  onClear: () => void;
  onUseTypedName: () => void;
  onSubmit: (event: Event) => void;
}

export interface Controls {
  Row: ComponentType<LineRowProps>;
  lines: LineControls;
  sign: SignControls;
  changes: Changes | null;
  /** The line whose last change would have taken the total past its limit. */
  overLimitLineId: string | null;
}
