import type { Status } from '@sales-proposal/core';

export const LIGHT = {
  dark: false,
  page: '#F4F4F2',
  card: '#FFFFFF',
  control: '#E8E8E8',
  hairline: '#E4E4E0',
  border: '#D8D8D8',
  text: '#1A1A18',
  secondary: '#63615A',
  action: '#1A1A18',
  onAction: '#F4F4F2',
  draft: '#63615A',
  sent: '#9A4210',
  viewed: '#1D4ED8',
  authorised: '#0B6B3E',
  expired: '#8A4B05',
  cancelled: '#B01C1C',
  error: '#B01C1C',
};

type Palette = typeof LIGHT;
export type Tone = Exclude<keyof Palette, 'dark'>;

export const DARK: Palette = {
  dark: true,
  page: '#0A0A0A',
  card: '#141414',
  control: '#222222',
  hairline: '#222222',
  border: '#2A2A2A',
  text: '#FFFFFF',
  secondary: '#999999',
  action: '#F8F7F4',
  onAction: '#0A0A0A',
  draft: '#999999',
  sent: '#F0935F',
  viewed: '#7FB0FA',
  authorised: '#46DC93',
  expired: '#F5B544',
  cancelled: '#F58A8A',
  error: '#F58A8A',
};

/** The hero card is dark in both modes. */
export const ON_HERO: Palette = {
  ...DARK,
  text: '#F2F0EB',
  secondary: '#ADABA5',
  hairline: '#FFFFFF1F',
  border: '#6B6A66',
};
export const HERO_GRADIENT = ['#2E2D2B', '#1A1918'] as const;

export const STATUS_FILLS: Record<Status, string> = {
  draft: '#808080',
  sent: '#E8783A',
  viewed: '#3B82F6',
  authorised: '#15C16E',
  expired: '#F59E0B',
  cancelled: '#DC2626',
};

export const statusTint = (status: Status, { dark }: Palette) =>
  `${STATUS_FILLS[status]}${dark ? '24' : '1A'}`;

export const GUTTER = 16;
export const TOUCH = 44;
export const COLUMN_WIDTH = 560;
export const RADIUS = { control: 12, field: 14, card: 18, hero: 22, sheet: 26, pill: 999 };
export const MOTION_MS = 220;
export const PRESSED_SCALE = 0.97;
export const RAISED_SHADOW = '0 6px 14px rgba(0, 0, 0, 0.2)';
