import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../types/adapters';

export function PdfView({
  uri,
  accessibilityLabel,
  style,
  onLoad,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <View accessibilityLabel={accessibilityLabel} style={style}>
      <Pdf
        source={{uri}}
        trustAllCerts={false}
        style={styles.document}
        onLoadComplete={pageCount => onLoad?.(pageCount)}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({document: {flex: 1}});
