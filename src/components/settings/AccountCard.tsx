import type { ReactElement } from 'react';
import { optionKey } from '../../../domain/text';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useSession } from '../../state/session';
import { Card } from '../basics/Card';
import { Fact } from '../basics/Fact';

/** Any other role is shown as the back office named it. */
const TRANSLATED_ROLES = ['owner', 'manager'] as const;

export function AccountCard(): ReactElement | null {
  const t = useTranslate();
  const { name, code } = useFormats();
  const session = useSession((state) => state.session);
  if (!session) return null;
  const role = TRANSLATED_ROLES.find((known) => known === optionKey(session.role));
  return (
    <Card>
      <Fact label={t('store')} value={name(session.storeName)} />
      <Fact label={t('tin')} value={code(session.storeTin)} />
      <Fact label={t('email')} value={code(session.email)} />
      <Fact label={t('role')} value={role ? t(role) : name(session.role)} />
    </Card>
  );
}
