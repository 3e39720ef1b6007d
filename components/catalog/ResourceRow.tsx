import {StyleSheet, View} from 'react-native';
import type {Resource} from '../../models/catalog';
import {addResource} from '../../redux/actions/addServices';
import {useAddFlow} from '../addData/useAddFlow';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import {layout} from '../common/theme';

interface Props {
  title: string;
  details: (string | undefined)[];
  resource: Resource | null;
}

const ResourceRow = ({title, details, resource}: Props) => {
  const follow = useAddFlow();
  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <AppText
          weight={resource ? 'medium' : 'regular'}
          tone={resource ? 'navy' : 'muted'}>
          {title}
        </AppText>
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} size="small" tone="muted" numberOfLines={3}>
            {detail}
          </AppText>
        ))}
      </View>
      <AppButton
        label="Add"
        accessibilityLabel={`Add ${title}`}
        look="quiet"
        isDisabled={!resource}
        onPress={() => resource && follow(addResource(resource, title))}
      />
    </View>
  );
};

const styles = StyleSheet.create({row: {padding: 8, paddingLeft: 12}});

export default ResourceRow;
