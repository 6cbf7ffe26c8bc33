import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/useLocale';
import { logOut } from '../../state/auth';
import { SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { Dialog } from '../basics/Dialog';

export function LogOutButton(): ReactElement {
  const t = useTranslate();
  const [asking, setAsking] = useState(false);
  const dismiss = (): void => setAsking(false);
  return (
    <View style={styles.place}>
      <Button kind="danger" icon="logout" label={t('logOut')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('logOutQuestion')}
          onDismiss={dismiss}
          actions={
            <>
              <Button kind="plain" label={t('cancel')} onPress={dismiss} />
              <Button kind="danger" label={t('logOut')} onPress={() => logOut()} />
            </>
          }
        >
          <AppText color="onSurfaceVariant" style={styles.consequence}>
            {t('logOutConsequence')}
          </AppText>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { marginTop: SPACE.xl },
  consequence: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
