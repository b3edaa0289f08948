import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View, type TextStyle } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';

import { fontFamilies, spacing } from '@/theme';

import { Divider } from '../Divider';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { MarkdownImage } from './MarkdownImage';
import { MarkdownLink } from './MarkdownLink';
import { MarkdownQuote } from './MarkdownQuote';
import { MarkdownTable, MarkdownTableCell, MarkdownTableRow } from './MarkdownTable';
import { MarkdownText, type MarkdownVariant } from './MarkdownText';

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
  marker: { minWidth: spacing.md },
});

const HEADING_VARIANTS: Record<string, MarkdownVariant> = {
  heading1: 'title',
  heading2: 'heading',
};

function getNodeText(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(getNodeText).join('') : node.content;
}

function renderChildren(node: ASTNode, children: ReactNode): ReactNode {
  return <Fragment key={node.key}>{children}</Fragment>;
}

/** A heading or a table cell sets its own font; all other text is body text. */
function renderTextGroup(node: ASTNode, children: ReactNode, parents: ASTNode[]): ReactNode {
  if (parents.some(({ type }) => /^(heading\d|th|td)$/.test(type))) {
    return renderChildren(node, children);
  }
  return (
    <MarkdownText key={node.key} variant="body">
      {children}
    </MarkdownText>
  );
}

function renderHeading(node: ASTNode, children: ReactNode): ReactNode {
  const variant = HEADING_VARIANTS[node.type] ?? 'subheading';
  return (
    <MarkdownText key={node.key} role="heading" variant={variant} style={styles.heading}>
      {children}
    </MarkdownText>
  );
}

function renderList(node: ASTNode, children: ReactNode): ReactNode {
  return (
    <Stack key={node.key} gap="xs">
      {children}
    </Stack>
  );
}

function renderListItem(node: ASTNode, children: ReactNode, [list]: ASTNode[]): ReactNode {
  const itemNumber = Number(list?.attributes.start ?? 1) + node.index;
  return (
    <Row key={node.key} align="flex-start">
      <MarkdownText variant="marker" style={styles.marker}>
        {list?.type === 'ordered_list' ? `${itemNumber}.` : '•'}
      </MarkdownText>
      <Stack flex gap="xs">
        {children}
      </Stack>
    </Row>
  );
}

function renderTable(node: ASTNode, children: ReactNode): ReactNode {
  const rows = node.children.flatMap((rowGroup) => rowGroup.children);
  return (
    <MarkdownTable key={node.key} cellTexts={rows.map((row) => row.children.map(getNodeText))}>
      {children}
    </MarkdownTable>
  );
}

function renderTableCell(node: ASTNode, children: ReactNode): ReactNode {
  return (
    <MarkdownTableCell key={node.key} columnIndex={node.index} isHeader={node.type === 'th'}>
      {children}
    </MarkdownTableCell>
  );
}

function renderCodeBlock(node: ASTNode): ReactNode {
  return (
    <MarkdownText key={node.key} variant="body">
      {node.content.trimEnd()}
    </MarkdownText>
  );
}

function createSpanRule(style: TextStyle): RenderFunction {
  return function renderSpan(node, children) {
    return (
      <NativeText key={node.key} style={style}>
        {children}
      </NativeText>
    );
  };
}

/** One rule for each node type that `markdownParser` produces. */
export const RENDER_RULES: RenderRules = {
  body: (node, children) => <Stack key={node.key}>{children}</Stack>,
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: renderTextGroup,
  inline: renderChildren,
  text: (node) => node.content,
  code_inline: (node) => node.content,
  // Authors type in a phone's text field, where a line break is meant as one.
  softbreak: () => '\n',
  hardbreak: () => null,
  strong: createSpanRule({ fontFamily: fontFamilies.myanmarBold }),
  em: createSpanRule({ fontStyle: 'italic' }),
  s: createSpanRule({ textDecorationLine: 'line-through' }),
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  hr: (node) => <Divider key={node.key} />,
  blockquote: (node, children) => <MarkdownQuote key={node.key}>{children}</MarkdownQuote>,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  code_block: renderCodeBlock,
  fence: renderCodeBlock,
  table: renderTable,
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children, [rowGroup]) => (
    <MarkdownTableRow key={node.key} isHeader={rowGroup?.type === 'thead'}>
      {children}
    </MarkdownTableRow>
  ),
  th: renderTableCell,
  td: renderTableCell,
  link: (node, children) => (
    <MarkdownLink key={node.key} href={node.attributes.href}>
      {children}
    </MarkdownLink>
  ),
  // A link around an image: a press enlarges the image instead.
  blocklink: renderChildren,
  image: (node) => (
    <MarkdownImage key={node.key} path={node.attributes.src} caption={node.attributes.alt} />
  ),
};
