import {useState} from 'react';
import {View} from 'react-native';
import {useAddFlow, useAddQuestion} from '../components/addData/useAddFlow';
import AppButton from '../components/common/AppButton';
import AppText from '../components/common/AppText';
import CardList from '../components/common/CardList';
import ListRow from '../components/common/ListRow';
import {layout} from '../components/common/theme';
import {usePagePadding} from '../components/common/usePagePadding';
import {addSublayers} from '../redux/actions/addServices';
import {counted} from '../utils/numbers';
import {toggled} from '../utils/toggled';

const SublayersScreen = () => {
  const follow = useAddFlow();
  const question = useAddQuestion<'sublayers'>();
  const {title, abstract, sublayers, preselected} = question.offer;
  const [ticked, setTicked] = useState(preselected);
  return (
    <>
      <CardList
        items={sublayers}
        keyOf={({name}) => name}
        header={
          <>
            <AppText weight="bold" tone="navy">
              {title}
            </AppText>
            {abstract ? (
              <AppText size="small" numberOfLines={4}>
                {abstract}
              </AppText>
            ) : null}
          </>
        }
        renderCard={sublayer => (
          <ListRow
            role="checkbox"
            aria-checked={ticked.includes(sublayer.name)}
            icon={ticked.includes(sublayer.name) ? 'checked' : 'unchecked'}
            label={sublayer.title}
            detail={sublayer.unavailable}
            isDisabled={Boolean(sublayer.unavailable)}
            onPress={() => setTicked(toggled(ticked, sublayer.name))}
          />
        )}
      />
      <View style={[usePagePadding(), layout.ruled]}>
        <AppButton
          label={
            ticked.length > 0
              ? `Add ${counted(ticked.length, 'layer')}`
              : 'Add layers'
          }
          isDisabled={ticked.length === 0}
          onPress={() => follow(addSublayers(question, ticked))}
        />
      </View>
    </>
  );
};

export default SublayersScreen;
