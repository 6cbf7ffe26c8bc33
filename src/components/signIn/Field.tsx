import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { Input, type InputProps } from '../basics/Input';
import { LiveText } from '../basics/LiveText';

interface FieldProps extends InputProps {
  hint?: string;
  error: string | undefined;
}

/** A labelled box. The line for its error is always there, so nothing jumps under the thumb. */
export function Field({ hint = ' ', error, ...input }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">{input.name}</AppText>
      <Input {...input} leftToRight invalid={error !== undefined} />
      <LiveText announce={error !== undefined} variant="detail" color={error ? 'error' : 'onSurfaceVariant'}>
        {error ?? hint}
      </LiveText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs, marginBottom: SPACE.sm } });
