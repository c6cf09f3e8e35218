import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { FillImage } from '@/components/FillImage';
import { illustrations } from '@/components/illustrations';
import { Screen } from '@/components/Screen';
import { TileFan } from '@/components/TileFan';

interface FullScreenMessageProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** A screen outside the tabs that explains a state. `children` are the next steps. */
export function FullScreenMessage(props: FullScreenMessageProps) {
  const picture = (
    <TileFan
      tiles={[
        <FillImage key="left" source={illustrations.dunes} />,
        <FillImage key="front" source={illustrations.night} />,
        <FillImage key="right" source={illustrations.lake} />,
      ]}
    />
  );
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">
        <EmptyState picture={picture} {...props} />
      </ScrollView>
    </Screen>
  );
}
