import {useHeaderHeight} from '@react-navigation/elements';
import {useCallback, useMemo, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useAddFlow, useAddQuestion} from '../components/addData/useAddFlow';
import SublayerList from '../components/catalog/SublayerList';
import AppButton from '../components/common/AppButton';
import AppText from '../components/common/AppText';
import TextField from '../components/common/TextField';
import {GUTTER, layout} from '../components/common/theme';
import {usePagePadding} from '../components/common/usePagePadding';
import {addSublayers} from '../redux/actions/addServices';
import {sublayerRows} from '../services/remote/sublayerRows';
import {counted} from '../utils/numbers';
import {toggled} from '../utils/toggled';

const FILTERED_ABOVE = 10;

const SublayersScreen = () => {
  const follow = useAddFlow();
  const question = useAddQuestion<'sublayers'>();
  const padding = usePagePadding();
  const {title, abstract, sublayers, preselected} = question.offer;
  const [ticked, setTicked] = useState(preselected);
  const [filter, setFilter] = useState('');
  const rows = useMemo(
    () => sublayerRows(sublayers, filter),
    [sublayers, filter],
  );
  const toggle = useCallback(
    (name: string) => setTicked(names => toggled(names, name)),
    [],
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={layout.fill}>
      <View style={[padding, styles.top]}>
        {sublayers.length > FILTERED_ABOVE ? (
          <TextField
            label={`Filter the ${counted(sublayers.length, 'layer')} of ${title}`}
            value={filter}
            onChangeText={setFilter}
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
          />
        ) : (
          <>
            <AppText weight="bold" tone="navy" numberOfLines={2}>
              {title}
            </AppText>
            {abstract ? (
              <AppText size="small" numberOfLines={2}>
                {abstract}
              </AppText>
            ) : null}
          </>
        )}
      </View>
      <SublayerList
        key={filter}
        rows={rows}
        ticked={ticked}
        opensAt={filter ? undefined : ticked[0]}
        onToggle={toggle}
      />
      <View style={[padding, layout.ruled]}>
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
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({top: {paddingBottom: GUTTER}});

export default SublayersScreen;
