import {useHeaderHeight} from '@react-navigation/elements';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView} from 'react-native';
import {layout} from './theme';
import {usePagePadding} from './usePagePadding';

interface Props {
  children: ReactNode;
}

// Android draws edge to edge, so there too the window no longer shrinks for the keyboard.
const Page = ({children}: Props) => (
  <KeyboardAvoidingView
    behavior="padding"
    keyboardVerticalOffset={useHeaderHeight()}
    style={layout.fill}>
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[usePagePadding(), layout.stack]}>
      {children}
    </ScrollView>
  </KeyboardAvoidingView>
);

export default Page;
