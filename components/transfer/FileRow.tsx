import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';

type FileRowProps = ComponentProps<typeof Row> & { readonly busy: boolean };

/** A row that opens or makes a file, which can take a moment. */
export function FileRow({ busy, onPress, ...row }: FileRowProps): ReactElement {
  return (
    <Row
      {...row}
      badge={busy && <ActivityIndicator aria-label="Working" color={colors.accent} />}
      onPress={() => busy || onPress?.()}
    />
  );
}
