import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

/** A decorative image that covers its parent. */
export function FillImage(props: ImageProps) {
  return <Image alt="" transition={120} style={StyleSheet.absoluteFill} {...props} />;
}
