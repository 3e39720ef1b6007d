import {StyleSheet, View} from 'react-native';
import type {ShareRecord} from '../../models/backend';
import {copy} from '../../redux/actions/notices';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import {layout} from '../common/theme';

interface Props {
  link: ShareRecord;
  onDelete(): void;
}

const LinkRow = ({link, onDelete}: Props) => {
  const dispatch = useAppDispatch();
  const made = new Date(link.createdAt).toLocaleString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <Card isTight style={layout.bar}>
      <View style={[layout.fill, styles.text]}>
        <AppText weight="medium" tone="navy" numberOfLines={2}>
          {link.snapshot.layers.map(({name}) => name).join(', ') ||
            'Basemap only'}
        </AppText>
        <AppText size="small">{made}</AppText>
        <AppText size="small" tone="muted" selectable>
          {link.url}
        </AppText>
        {!link.deleteKey && (
          <AppText size="small">
            An earlier FieldGlobe made this link, so it cannot be deleted from
            here. Whoever runs the server can delete it.
          </AppText>
        )}
      </View>
      <IconButton
        icon="copy"
        label={`Copy the link of ${made}`}
        onPress={() => dispatch(copy(link.url))}
      />
      {link.deleteKey ? (
        <IconButton
          icon="remove"
          label={`Delete the link of ${made}`}
          tone="danger"
          onPress={onDelete}
        />
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({text: {gap: 2, padding: 12}});

export default LinkRow;
