// Jest resolves global.css to this file; only Metro compiles the stylesheet.
