import type { NativeStackHeaderProps } from '@react-navigation/native-stack';

import { IconButton } from '../common';
import { Header, HeaderTitle } from './Header';

export function StackHeader({
  back,
  navigation,
  options,
}: NativeStackHeaderProps) {
  return (
    <Header
      leading={
        back && (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={() => navigation.goBack()}
          />
        )
      }
      trailing={options.headerRight?.({ canGoBack: !!back })}
    >
      <HeaderTitle>{options.title}</HeaderTitle>
    </Header>
  );
}
