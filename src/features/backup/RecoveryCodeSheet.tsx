import { View } from 'react-native';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Button } from '@/shared/ui/Button';
import { SheetFrame } from '@/shared/ui/overlay/Sheet';
import { Text } from '@/shared/ui/Text';
import { radius, space, themedStyles } from '@/shared/ui/theme';
import { groupsOf } from './recoveryCode';

interface RecoveryCodeSheetProps {
  code: string;
  confirmLabel: string;
  onAnswer: (confirmed: boolean) => void;
}

export function RecoveryCodeSheet({ code, confirmLabel, onAnswer }: RecoveryCodeSheetProps) {
  const styles = useStyles();
  const { t } = useWording();
  const groups = groupsOf(code);
  return (
    <SheetFrame
      title={t('backup.codeTitle')}
      onClose={() => onAnswer(false)}
      footer={<Button label={confirmLabel} onPress={() => onAnswer(true)} />}
    >
      <View style={styles.box}>
        <Text
          selectable
          testID="recovery-code"
          variant="heading"
          color="primary"
          align="center"
          style={styles.code}
        >
          {`${groups.slice(0, 4).join('-')}\n${groups.slice(4).join('-')}`}
        </Text>
      </View>
      <Text color="muted">{t('backup.codeBody')}</Text>
    </SheetFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { paddingVertical: space.lg, borderRadius: radius.card, backgroundColor: colors.tint },
  code: { letterSpacing: 2, lineHeight: 30 },
}));
