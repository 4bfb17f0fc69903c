import type { Hue } from "@keepdear/design-system";
import type { LucideIcon } from "lucide-react-native";
import BookUser from "lucide-react-native/icons/book-user";
import File from "lucide-react-native/icons/file";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import Umbrella from "lucide-react-native/icons/umbrella";
import type { DocumentType, FileKind } from "./vaultDocument";

type Mark = { icon: LucideIcon; hue: Hue };

export const MARKS_BY_DOCUMENT_TYPE: Record<DocumentType, Mark> = {
  passport: { icon: BookUser, hue: "blue" },
  insurance: { icon: Umbrella, hue: "green" },
  contract: { icon: FilePenLine, hue: "violet" },
  other: { icon: FileText, hue: "sand" },
};

export const MARKS_BY_FILE_KIND: Record<FileKind, Mark> = {
  image: { icon: Image, hue: "blue" },
  pdf: { icon: FileText, hue: "rose" },
  other: { icon: File, hue: "sand" },
};
