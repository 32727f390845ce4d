import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConcealmentStore } from '../../store/concealment.store';

/**
 * Fills its parent, and hides `children` from sight, touch and screen readers under the app lock.
 * `display: 'none'` would destroy their native views on iOS, with the text typed into a web view.
 */
export function Concealable({ children }: PropsWithChildren): ReactElement {
  const isConcealed = useConcealmentStore(state => state.isConcealed);
  return (
    <View
      collapsable={false}
      aria-hidden={isConcealed}
      style={[
        StyleSheet.absoluteFill,
        isConcealed ? styles.concealed : styles.revealed,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  concealed: { opacity: 0, pointerEvents: 'none' },
  revealed: { pointerEvents: 'box-none' },
});
