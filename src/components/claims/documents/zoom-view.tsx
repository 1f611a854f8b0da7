import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

interface ZoomViewProps {
  /** 1 fits `children` to the available space. */
  scale: number;
  children: ReactNode;
}

/** Enlarges by layout, not by a transform, so that an image is decoded at the larger size. */
export function ZoomView({ scale, children }: ZoomViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useRef<ScrollView>(null);

  function scrollToCenter(): void {
    horizontalRef.current?.scrollTo({ x: (width * (scale - 1)) / 2, animated: false });
    verticalRef.current?.scrollTo({ y: (height * (scale - 1)) / 2, animated: false });
  }

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <ScrollView ref={horizontalRef} horizontal>
        <ScrollView
          ref={verticalRef}
          nestedScrollEnabled
          tabIndex={0}
          onContentSizeChange={scrollToCenter}
        >
          <View style={{ width: width * scale, height: height * scale }}>{children}</View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}
