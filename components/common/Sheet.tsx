import {useEffect, useRef, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Modalize} from 'react-native-modalize';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from './AppText';
import IconButton from './IconButton';
import {colors, layout} from './theme';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet that is open for as long as it is mounted. */
const Sheet = ({title, onClose, children}: Props) => {
  const modal = useRef<Modalize>(null);
  const {top, bottom} = useSafeAreaInsets();
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.open();
  }, []);
  return (
    <Modalize
      ref={modal}
      adjustToContentHeight
      disableScrollIfPossible={false}
      handlePosition="inside"
      modalTopOffset={top + 48}
      modalStyle={layout.column}
      overlayStyle={styles.scrim}
      onClosed={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[layout.stack, styles.content, {paddingBottom: 20 + bottom}]}>
        <View style={layout.row}>
          <AppText
            role="heading"
            size="title"
            weight="bold"
            tone="navy"
            numberOfLines={3}
            style={layout.fill}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            onPress={onClose}
            style={styles.close}
          />
        </View>
        {children}
      </View>
    </Modalize>
  );
};

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  content: {paddingHorizontal: 20, paddingTop: 18},
  close: {marginRight: -10},
});

export default Sheet;
