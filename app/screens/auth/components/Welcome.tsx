import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo, Text } from '../../../components';
import { usePalette } from '../../../theme/usePalette';

/** The frame of the screens that come before the tabs. */
export function Welcome({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={usePalette().signInGradient} style={{ flex: 1, paddingTop: top }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingBottom: bottom }}
        >
          <View className="w-full max-w-md gap-6 self-center px-5 py-6">
            <View className="items-center gap-1.5">
              <View className="mb-3 rounded-full border-2 border-blue-tint p-1.5">
                <Logo size={88} />
              </View>
              <Text variant="figure" tabular={false} role="heading" className="text-center">
                {title}
              </Text>
              <Text color="muted" className="text-center">
                {subtitle}
              </Text>
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
