import { parseSync, traverse } from '@babel/core';
import fs from 'node:fs';

// className props, and the variables and constants that hold classes for them.
const CLASS_HOLDER_PATTERN = /class(es|name)?$/i;

function getHolderName({ node }) {
  return node.name?.name ?? node.id?.name ?? node.left?.name ?? '';
}

function listFileClassNames(filename) {
  const classNames = [];
  const collectClassNames = (path, text) => {
    const isInClassHolder = path.findParent(parent =>
      CLASS_HOLDER_PATTERN.test(getHolderName(parent)),
    );
    const isOperand = path.findParent(parent => parent.isBinaryExpression());
    if (isInClassHolder && !isOperand) {
      classNames.push(...text.split(/\s+/).filter(Boolean));
    }
  };
  traverse(parseSync(fs.readFileSync(filename, 'utf8'), { filename }), {
    StringLiteral: path => collectClassNames(path, path.node.value),
    TemplateElement: path => collectClassNames(path, path.node.value.cooked),
  });
  return classNames;
}

/** Every class that the app's source names. */
export function listClassNames() {
  const filenames = fs
    .readdirSync('src', { recursive: true })
    .filter(name => name.endsWith('.jsx') && !name.includes('.test.'))
    .map(name => `src/${name}`);
  return [...new Set(filenames.flatMap(listFileClassNames))].sort();
}
