import { View } from 'react-native';

import { Text } from './Text';

/** The opening lines of a step: where the user stands, and what to do. */
export function Lead({ title, text }: { title: string; text: string }) {
  return (
    <View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="small" tone="textSecondary">
        {text}
      </Text>
    </View>
  );
}
