import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Layer} from '../../models/layer';
import {loadTablePage, offerDownload} from '../../redux/actions/attributes';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {useLoaded} from '../../redux/hooks/useLoaded';
import {
  TABLE_PAGE_ROWS,
  type TableSort,
} from '../../services/storage/attributeQueries';
import {grouped} from '../../utils/numbers';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import LoadStatus from '../common/LoadStatus';
import {layout} from '../common/theme';
import AttributeGrid from './AttributeGrid';

interface Props {
  layer: Layer;
}

const LayerTable = ({layer}: Props) => {
  const dispatch = useAppDispatch();
  const {left, right, bottom} = useSafeAreaInsets();
  const [view, setView] = useState<{page: number; sort: TableSort | null}>({
    page: 0,
    sort: null,
  });
  const {page, sort} = view;
  const rows = useLoaded(
    useCallback(
      () => loadTablePage(layer.id, page, sort),
      [layer.id, page, sort],
    ),
  );
  const total = layer.featureCount ?? 0;
  const last = Math.min(total, (page + 1) * TABLE_PAGE_ROWS);
  return (
    <View
      style={[
        layout.fill,
        {paddingLeft: left, paddingRight: right, paddingBottom: bottom},
      ]}>
      <AttributeGrid
        fields={layer.facts.fields}
        rows={rows.value ?? []}
        sort={sort}
        pageKey={JSON.stringify(view)}
        onSort={chosen => setView({page: 0, sort: chosen})}
      />
      <View style={[layout.bar, layout.ruled, styles.pager]}>
        <IconButton
          icon="left"
          label="Previous page"
          isRepeatable
          isDisabled={page === 0}
          onPress={() => setView({page: page - 1, sort})}
        />
        <View style={[layout.fill, layout.centred]}>
          <LoadStatus of={rows} />
          {rows.value && !rows.isLoading && (
            <AppText size="small" weight="medium">
              {grouped(page * TABLE_PAGE_ROWS + 1)}–{grouped(last)} of{' '}
              {grouped(total)}
            </AppText>
          )}
        </View>
        <IconButton
          icon="right"
          label="Next page"
          isRepeatable
          isDisabled={last === total}
          onPress={() => setView({page: page + 1, sort})}
        />
        <AppButton
          label="Download"
          onPress={() => dispatch(offerDownload(layer))}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({pager: {padding: 8}});

export default LayerTable;
