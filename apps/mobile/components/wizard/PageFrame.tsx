import { WebView } from 'react-native-webview';

export interface PageFrameProps {
  html: string;
  title: string;
}

export function PageFrame({ html, title }: PageFrameProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      originWhitelist={['*']}
      nestedScrollEnabled
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('about:')}
    />
  );
}
