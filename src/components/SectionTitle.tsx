import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text variant="label" role="heading" className="pt-5 pb-2.5">
      {children}
    </Text>
  );
}
