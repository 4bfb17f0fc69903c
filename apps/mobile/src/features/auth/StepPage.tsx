import {
  Button,
  type ButtonProps,
  NavigationBar,
  ScrollPage,
  Stack,
  Text,
} from "@keepdear/design-system";
import type { ReactElement, ReactNode } from "react";
import { useBackButton } from "../../components/useBackButton";

type StepPageProps = {
  mark: ReactNode;
  title: string;
  message: string;
  submitButton: ButtonProps;
  /** Also handles Android's back button, because the steps share one route. */
  onBack(): void;
  children: ReactNode;
};

/** The frame of a sign-in step after the first. */
export function StepPage({
  mark,
  title,
  message,
  submitButton,
  onBack,
  children,
}: StepPageProps): ReactElement {
  useBackButton(() => {
    onBack();
    return true;
  });

  return (
    <ScrollPage
      hasGradient
      gap="lg"
      bar={<NavigationBar onBack={onBack} />}
      footer={<Button {...submitButton} />}
    >
      {mark}
      <Stack gap="sm">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="secondary">{message}</Text>
      </Stack>
      {children}
    </ScrollPage>
  );
}
