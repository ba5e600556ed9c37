import { LOGO_BACKINGS } from '@sales-proposal/core';
import { Image } from 'expo-image';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { ShownImage } from '@/lib/images/show';

/** The logo uncropped, on the tile that it needs in order to show. */
export function LogoTile({
  logo: { uri, shape },
  height,
  maxWidth,
}: {
  logo: ShownImage;
  height: number;
  maxWidth: number;
}) {
  const padding = shape.backing === 'none' ? 0 : 5;
  const scale = Math.min((height - 2 * padding) / shape.height, (maxWidth - 2 * padding) / shape.width);
  return (
    <View style={[styles.tile, { padding, backgroundColor: LOGO_BACKINGS[shape.backing] }]}>
      <Image
        source={uri}
        accessibilityLabel={t('brand.logo')}
        contentFit="contain"
        style={{ width: shape.width * scale, height: shape.height * scale }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: 8, overflow: 'hidden' } });
