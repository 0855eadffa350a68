import {RichEditor} from 'react-native-pell-rich-editor';
import {PreviewWebView} from './previewWebView';

/** Pell's own component and document, with an iframe for its WebView. */
export class PreviewRichEditor extends RichEditor {
  renderWebView() {
    const [webView, keyboardInput] = super.renderWebView().props.children;
    return (
      <>
        <PreviewWebView {...webView.props} />
        {keyboardInput}
      </>
    );
  }
}
