import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Body from '../../components/Body.js';
import Button from '../../components/Button.js';
import FootBar from '../../components/FootBar.js';
import Notice from '../../components/Notice.js';
import Problem from '../../components/Problem.js';
import { space } from '../../theme.js';
import { ErrorSpotContext } from './ErrorSpotContext.js';
import Page from './Page.js';

/** A form's fields over its submit button. It returns to the top when its `page` changes. */
export default function FormPage({
  form,
  page,
  header,
  secondary,
  submitTitle = 'Save',
  onSubmit,
  children,
}) {
  const scroll = useRef(null);
  const fields = useRef(null);
  const revealed = useRef(0);
  const { attempts } = form;

  useEffect(() => {
    scroll.current.scrollTo({ y: 0, animated: false });
  }, [page]);

  // Fields ask from the top down, so the first to ask after an attempt is the first in error.
  const reveal = useCallback(
    (field) => {
      if (revealed.current === attempts) return;
      revealed.current = attempts;
      field.measureLayout(fields.current, (_x, y) =>
        scroll.current?.scrollTo({ y, animated: false }),
      );
    },
    [attempts],
  );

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
      <Body ref={scroll}>
        <View ref={fields} collapsable={false} style={styles.fields}>
          {form.isResumed && (
            <Notice
              icon="history"
              text="Your unsaved draft is back."
              action={{ title: 'Discard draft', onPress: form.restart }}
            />
          )}
          <ErrorSpotContext value={reveal}>{children}</ErrorSpotContext>
        </View>
      </Body>
    </Page>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg + space.xs, padding: space.xs },
});
