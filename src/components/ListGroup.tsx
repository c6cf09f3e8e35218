import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of rows with a divider between them. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-raised border-t' : undefined}>{row}</View>
      ))}
    </Card>
  );
}
