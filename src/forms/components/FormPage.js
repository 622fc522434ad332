import { StyleSheet, View } from 'react-native';

import Body from '../../components/Body.js';
import Button from '../../components/Button.js';
import FootBar from '../../components/FootBar.js';
import Notice from '../../components/Notice.js';
import Problem from '../../components/Problem.js';
import useFormScroll from '../../hooks/useFormScroll.js';
import { space } from '../../theme.js';
import { FormScrollContext } from './FormScrollContext.js';
import Page from './Page.js';

/** A form's fields over its submit button. Scrolls to the top when `pageIndex` changes. */
export default function FormPage({
  form,
  pageIndex,
  header,
  secondary,
  submitTitle = 'Save',
  onSubmit,
  children,
}) {
  const { scrollViewRef, contentRef, scrollActions } = useFormScroll({
    pageIndex,
    submitCount: form.submitCount,
  });

  return (
    <Page
      header={header}
      footer={
        <FootBar>
          <Problem text={form.failure} />
          {secondary}
          <Button title={submitTitle} grow busy={form.busy} onPress={() => form.submit(onSubmit)} />
        </FootBar>
      }
    >
      <Body ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          {form.isResumed && (
            <Notice
              icon="history"
              text="Your unsaved draft is back."
              action={{ title: 'Discard draft', onPress: form.restart }}
            />
          )}
          <FormScrollContext value={scrollActions}>{children}</FormScrollContext>
        </View>
      </Body>
    </Page>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg + space.xs, padding: space.xs },
});
