import type { PageFrameProps } from './PageFrame';

const FILL = { flex: 1, width: '100%', border: 0 };

export function PageFrame({ html, title }: PageFrameProps) {
  return <iframe title={title} srcDoc={html} sandbox="allow-scripts" style={FILL} />;
}
