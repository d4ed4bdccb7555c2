import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MapProps } from '../../platform/map';
import { usePlatform } from '../../platform/platform.context';
import { spacing } from '../theme';
import {
  DialogCloseButton,
  FullScreenDialog,
} from './full-screen-dialog.component';
import { IconButton } from './icon-button.component';
import { Screen } from './screen.component';

interface TitledMapProps extends Pick<
  MapProps,
  'markers' | 'path' | 'focusPoints'
> {
  title: string;
  subtitle?: string;
}

/** A movable map that fills the screen. It is open while mounted. */
export function MapDialog({
  title,
  subtitle,
  focusPoints,
  onClose,
  ...mapProps
}: TitledMapProps & { onClose: () => void }): ReactElement {
  const { Map } = usePlatform();
  // Refitting to a moving vehicle would undo the user's own pan and zoom.
  const [initialFocusPoints] = useState(focusPoints);
  return (
    <FullScreenDialog label={title} onClose={onClose}>
      <Screen
        title={title}
        subtitle={subtitle}
        hasBackButton={false}
        actions={<DialogCloseButton />}
      >
        <Map {...mapProps} focusPoints={initialFocusPoints} isInteractive />
      </Screen>
    </FullScreenDialog>
  );
}

const MAX_HEIGHT = 200;
/** Leaves room on a short screen for what follows the map. */
const MAX_WINDOW_FRACTION = 0.28;

/** A fixed map at the top of a list, with a button that opens it as a `MapDialog`. */
export function ExpandableMap(props: TitledMapProps): ReactElement {
  const { t } = useTranslation();
  const { Map } = usePlatform();
  const [isExpanded, setIsExpanded] = useState(false);
  const windowHeight = useWindowDimensions().height;
  return (
    <View
      style={{
        height: Math.min(MAX_HEIGHT, windowHeight * MAX_WINDOW_FRACTION),
      }}
    >
      <Map
        markers={props.markers}
        path={props.path}
        focusPoints={props.focusPoints}
        isInteractive={false}
      />
      <View style={styles.button}>
        <IconButton
          icon="expand"
          tone="primary"
          label={t('common.expandMap')}
          onPress={() => setIsExpanded(true)}
        />
      </View>
      {isExpanded && (
        <MapDialog {...props} onClose={() => setIsExpanded(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
