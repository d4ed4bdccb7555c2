import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useApi } from '../../core/api.context';
import { getPhotoQuery } from '../../core/photo';
import { usePlatform } from '../../platform/platform.context';
import { getInitials } from '../domain/person-name';
import { createUseStyles, radii } from '../theme';
import { AppText } from './app-text.component';

export interface Person {
  name: string;
  photoUrl?: string;
}

interface AvatarProps extends Person {
  size?: number;
}

/** Larger avatars load the full photo, which is not saved ahead for offline use. */
const MAX_THUMBNAIL_SIZE = 96;

/** Shows initials until, and unless, there is a photo. */
export function Avatar({
  name,
  photoUrl,
  size = 52,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant="heading"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
      {photoUrl !== undefined && <Photo photoUrl={photoUrl} size={size} />}
    </View>
  );
}

function Photo({
  photoUrl,
  size,
}: {
  photoUrl: string;
  size: number;
}): ReactElement | null {
  const api = useApi();
  const { photoCache } = usePlatform();
  const { data: uri } = useQuery(
    getPhotoQuery(
      api,
      photoCache,
      photoUrl,
      size > MAX_THUMBNAIL_SIZE ? 'full' : 'thumbnail',
    ),
  );
  return uri ? (
    <Image source={{ uri }} style={StyleSheet.absoluteFill} />
  ) : null;
}

/** Overlapping avatars, with a count for those past `maxCount`. */
export function AvatarStack({
  people,
  maxCount = 5,
}: {
  people: (Person & { id: string })[];
  maxCount?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={people.map(person => person.name).join(', ')}
      style={styles.stack}
    >
      {people.slice(0, maxCount).map(person => (
        <View key={person.id} style={styles.stacked}>
          <Avatar name={person.name} photoUrl={person.photoUrl} size={28} />
        </View>
      ))}
      {people.length > maxCount && (
        <AppText variant="label" color="textSecondary" style={styles.remainder}>
          +{people.length - maxCount}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  stack: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  stacked: {
    marginRight: -6,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  remainder: { marginLeft: 10 },
}));
