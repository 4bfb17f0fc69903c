import type { Row } from "@keepdear/api";
import {
  createThemedStyles,
  getHueForId,
  radii,
  Text,
  Touchable,
  useTheme,
} from "@keepdear/design-system";
import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PersonAvatar } from "../people/PersonAvatar";
import { MapCanvas } from "./MapCanvas";
import {
  getLineWidth,
  LABEL_GAP,
  LABEL_LINE_HEIGHT,
  layOutMap,
  type MapNode,
  type Size,
} from "./mapLayout";
import { OwnerNode } from "./OwnerNode";

const MAX_LINE_OPACITY = 0.65;
const MIN_LINE_OPACITY = 0.12;
const OPAQUE_LINE_COUNT = 14;

type NodeProps = { node: MapNode<Row<"people">>; mapSize: Size };

export function ConnectionMap({ people }: { people: readonly Row<"people">[] }): ReactElement {
  const { nodes, size } = useMemo(() => layOutMap(people), [people]);
  return (
    <MapCanvas mapSize={size}>
      {(isDragRelease) => (
        <>
          {nodes.map((node, index) => (
            <ConnectionLine
              key={node.person.id}
              node={node}
              mapSize={size}
              opacity={getLineOpacity(index)}
            />
          ))}
          <OwnerNode />
          {nodes.map((node) => (
            <PersonNode
              key={node.person.id}
              node={node}
              mapSize={size}
              onPress={() => {
                if (!isDragRelease()) router.push(`/people/${node.person.id}`);
              }}
            />
          ))}
        </>
      )}
    </MapCanvas>
  );
}

/** The outer lines of a crowd fade, because they pass under everyone who is nearer. */
function getLineOpacity(index: number): number {
  const fadeRatio = Math.min(1, OPAQUE_LINE_COUNT / (index + 1));
  return Math.max(MIN_LINE_OPACITY, MAX_LINE_OPACITY * fadeRatio ** 2);
}

/** A bar that is centred halfway to the node and rotated towards it. */
function ConnectionLine({ node, mapSize, opacity }: NodeProps & { opacity: number }): ReactElement {
  const { person, angle, distance } = node;
  const { hues } = useTheme();
  const lineWidth = getLineWidth(person.closeness);
  return (
    <View
      testID={`line-${person.id}`}
      style={{
        position: "absolute",
        left: (mapSize.width + Math.cos(angle) * distance - distance) / 2,
        top: (mapSize.height + Math.sin(angle) * distance - lineWidth) / 2,
        width: distance,
        height: lineWidth,
        opacity,
        backgroundColor: hues[getHueForId(person.id)].foreground,
        transform: [{ rotate: `${angle}rad` }],
      }}
    />
  );
}

function PersonNode({ node, mapSize, onPress }: NodeProps & { onPress(): void }): ReactElement {
  const { person, box, avatarSize, isLabelAbove, labelLineCount } = node;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t("connectionMap.personLabel", {
        name: person.name,
        relation: t(`people.relations.${person.relation}`),
        level: person.closeness,
      })}
      onPress={onPress}
      style={[
        styles.node,
        isLabelAbove && styles.reversed,
        { ...box, left: mapSize.width / 2 + box.left, top: mapSize.height / 2 + box.top },
      ]}
    >
      <PersonAvatar person={person} size={avatarSize} />
      <Text
        variant="caption"
        align="center"
        numberOfLines={labelLineCount}
        allowFontScaling={false}
        style={styles.label}
      >
        {person.name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  node: { position: "absolute", alignItems: "center", gap: LABEL_GAP },
  reversed: { flexDirection: "column-reverse" },
  // The background hides the lines that pass under the name.
  label: {
    maxWidth: "100%",
    lineHeight: LABEL_LINE_HEIGHT,
    paddingHorizontal: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
}));
