import {
  Banner,
  Button,
  DelayedSpinner,
  FieldFrame,
  IconAction,
  IconTile,
  Inline,
  Row,
  RowGroup,
} from "@keepdear/design-system";
import Camera from "lucide-react-native/icons/camera";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useServices } from "../../../services/ServicesContext";
import { MARKS_BY_FILE_KIND } from "../appearance";
import { formatFileSize } from "../formatFileSize";
import { getFileKind, MAX_FILE_MEBIBYTES, type VaultFile } from "../vaultDocument";
import type { FileImport, ImportProblem } from "./useFileImport";

const SOURCES = [
  { source: "camera", icon: Camera },
  { source: "library", icon: Images },
  { source: "picker", icon: FolderOpen },
] as const;

type FilesFieldProps = {
  files: VaultFile[];
  fileImport: FileImport;
  onChange(files: VaultFile[]): void;
};

export function FilesField({ files, fileImport, onChange }: FilesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { importFrom, pendingImport, problem } = fileImport;
  return (
    <FieldFrame label={t("vault.files")} isActive={problem !== null}>
      <Inline gap="sm" isWrapping>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="tinted"
            icon={icon}
            label={t(`vault.form.${source}`)}
            isDisabled={pendingImport !== null}
            onPress={() => {
              Keyboard.dismiss();
              importFrom(source);
            }}
          />
        ))}
      </Inline>
      {problem && <ProblemBanner problem={problem} />}
      <RowGroup>
        {files.map((file) => (
          <Row
            key={file.id}
            title={file.name}
            subtitle={formatFileSize(file.byteCount, t)}
            leading={<IconTile {...MARKS_BY_FILE_KIND[getFileKind(file)]} />}
            trailingControl={
              <IconAction
                icon={X}
                tone="secondary"
                label={t("vault.form.removeFile", { name: file.name })}
                onPress={() => onChange(files.filter(({ id }) => id !== file.id))}
              />
            }
          />
        ))}
      </RowGroup>
      {pendingImport && <DelayedSpinner />}
    </FieldFrame>
  );
}

function ProblemBanner({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  const { browser } = useServices();
  if (problem.kind === "tooLarge") {
    const message = t("vault.form.tooLarge", {
      names: problem.names.join(", "),
      limit: MAX_FILE_MEBIBYTES,
    });
    return <Banner kind="error" message={message} />;
  }
  const settingsAction = { label: t("common.openSettings"), onPress: browser.openSystemSettings };
  const action = problem.kind === "cameraDenied" ? settingsAction : undefined;
  return <Banner kind="error" message={t(`vault.form.${problem.kind}`)} action={action} />;
}
