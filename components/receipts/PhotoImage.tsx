import { Image, type ImageProps } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TAPS } from '@/components/ui/taps';
import type { Photo } from './usePhoto';

type ImageOptions = Pick<ImageProps, 'contentFit' | 'contentPosition' | 'allowDownscaling' | 'onLoad'>;

/** Fills its parent with the data URI `uri`. The disk cache is off because it would store the photo unencrypted. */
export function PhotoImage({ uri, ...options }: ImageOptions & { uri: string }) {
  return (
    <View aria-hidden testID="receipt-photo" className="absolute inset-0" style={TAPS.none}>
      <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} {...options} />
    </View>
  );
}

export const ERROR_ICONS: Record<NonNullable<Photo['error']>, IconName> = {
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
};

interface PreviewProps {
  photo: Photo;
  /** Sets its size and corners. */
  className: string;
  /** Shows the text of a load error. For a preview that is large enough. */
  showsErrorText?: boolean;
}

/** A cropped photo, or a placeholder while it is unavailable. */
export function PhotoPreview({ photo: { uri, error }, className, showsErrorText }: PreviewProps) {
  const { t } = useTranslation();
  return (
    <View className={`items-center justify-center gap-2 overflow-hidden bg-inset ${className}`}>
      <Icon name={error ? ERROR_ICONS[error] : 'receipt-outline'} size={24} ink="muted" />
      {error && showsErrorText && (
        <Text variant="caption" ink="muted" className="px-6 text-center">
          {t(`receipts.loadError.${error}`)}
        </Text>
      )}
      {!!uri && <PhotoImage uri={uri} contentPosition="top" />}
    </View>
  );
}
