import type { ComponentChildren } from 'preact';

interface Props {
  title: string;
  icon: string;
  styles: string[];
  children?: ComponentChildren;
}

export function Head({ title, icon, styles, children }: Props) {
  return (
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width,initial-scale=1" />
      <meta name="robots" content="noindex,nofollow" />
      <meta name="referrer" content="no-referrer" />
      <meta name="format-detection" content="telephone=no" />
      <title>{title}</title>
      {children}
      <link rel="icon" href={icon} />
      {styles.map((css) => (
        <style dangerouslySetInnerHTML={{ __html: css }} />
      ))}
    </head>
  );
}
