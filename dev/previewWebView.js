import {useEffect, useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

const FRAME_STYLE = {width: '100%', height: '100%', border: 0};

/** An iframe with the part of react-native-webview's API that the app uses. */
export function PreviewWebView({
  ref,
  source,
  injectedJavaScript,
  onLoad,
  onMessage,
  style,
}) {
  const frameRef = useRef(null);
  const onMessageRef = useRef(null);
  onMessageRef.current = onMessage;

  useImperativeHandle(
    ref,
    () => ({
      // Like Android, it targets the document. Chromium runs the listeners of a
      // window target in registration order, so pell's would come first.
      postMessage: data =>
        setTimeout(() =>
          frameRef.current?.contentDocument.dispatchEvent(
            new MessageEvent('message', {data}),
          ),
        ),
    }),
    [],
  );

  // On a phone, pressing a button does not take focus from a WebView.
  useEffect(() => {
    function keepFocus(event) {
      const isFrameFocused = document.activeElement === frameRef.current;
      if (isFrameFocused && !event.target.closest('input, textarea')) {
        event.preventDefault();
      }
    }
    document.addEventListener('mousedown', keepFocus);
    return () => document.removeEventListener('mousedown', keepFocus);
  }, []);

  function handleLoad() {
    const frameWindow = frameRef.current.contentWindow;
    frameWindow.ReactNativeWebView = {
      // The native bridge never calls back synchronously.
      postMessage: data =>
        queueMicrotask(() => onMessageRef.current?.({nativeEvent: {data}})),
    };
    if (injectedJavaScript) {
      frameWindow.eval(injectedJavaScript);
    }
    onLoad?.();
  }

  return (
    <View style={[styles.container, style]}>
      <iframe
        ref={frameRef}
        onLoad={handleLoad}
        srcDoc={source.html}
        style={FRAME_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
