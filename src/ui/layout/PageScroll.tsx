import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {TypingIn, useFieldInSight} from './fieldInSight';

export function PageScroll({foot, children}: {foot: number; children: ReactNode}) {
  const {scrollProps, content, typeIn} = useFieldInSight(foot);
  return (
    <ScrollView tabIndex={0} scrollEventThrottle={100} {...scrollProps}>
      <View ref={content} collapsable={false} style={{paddingBottom: foot}}>
        <TypingIn.Provider value={typeIn}>{children}</TypingIn.Provider>
      </View>
    </ScrollView>
  );
}
