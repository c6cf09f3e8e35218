import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

/** A decorative image that covers its parent. No disk cache keeps a copy of a private photo. */
export function FillImage(props: ImageProps) {
  return (
    <Image
      alt=""
      cachePolicy="memory"
      transition={120}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
