import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportRow } from '@/components/imports/ExportRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { isCreator } from '@/core/groups/roles';
import type { Ledger } from '@/lib/sync/ledger';
import { DeleteGroupSheet } from './DeleteGroupSheet';
import { LeaveGroupSheet } from './LeaveGroupSheet';

/** The part of Group settings below the list of people: export, leave and delete. */
export function SettingsFooter({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<'leave' | 'delete' | null>(null);
  const closeSheet = () => setSheetName(null);

  return (
    <View className="pt-5">
      <Card divided>
        <ExportRow ledger={ledger} />
        <Row
          leading={<IconTile name="exit-outline" tone="bad" />}
          title={t('groups.leave.action')}
          titleInk="bad"
          onPress={() => setSheetName('leave')}
        />
        {isCreator(ledger.group, ledger.me) && (
          <Row
            leading={<IconTile name="trash-outline" tone="bad" />}
            title={t('groups.delete.action')}
            titleInk="bad"
            onPress={() => setSheetName('delete')}
          />
        )}
      </Card>
      {sheetName === 'leave' && <LeaveGroupSheet ledger={ledger} onClose={closeSheet} />}
      {sheetName === 'delete' && <DeleteGroupSheet ledger={ledger} onClose={closeSheet} />}
    </View>
  );
}
