import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createUseStyles, radii } from '../theme';
import { Card } from './card.component';
import { Column, Row } from './layout.component';

export function Skeleton({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.circle} />
            <Column gap="sm" isFlexible>
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createUseStyles(colors => ({
  circle: {
    width: 48,
    height: 48,
    borderRadius: radii.round,
    backgroundColor: colors.neutralFill,
  },
  line: {
    width: '45%',
    height: 12,
    borderRadius: radii.round,
    backgroundColor: colors.neutralFill,
  },
  longLine: { width: '70%', height: 16 },
}));
