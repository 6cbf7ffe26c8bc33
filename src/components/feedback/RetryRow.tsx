import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/useLocale';
import { SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { Card } from '../basics/Card';
import { LiveText } from '../basics/LiveText';
import { SplitLine } from '../basics/SplitLine';

/** `stale` says that older data is still on screen. */
export function RetryRow({ onRetry, stale }: { onRetry: () => void; stale?: boolean }): ReactElement {
  const t = useTranslate();
  return (
    <Card style={styles.row}>
      <SplitLine>
        <View accessible role="alert" aria-live="polite">
          <LiveText variant="strong" color="error">
            {t('loadFailed')}
          </LiveText>
          {stale && (
            <AppText variant="detail" color="onSurfaceVariant">
              {t('stale')}
            </AppText>
          )}
        </View>
        <Button label={t('retry')} onPress={() => onRetry()} />
      </SplitLine>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: SPACE.sm } });
