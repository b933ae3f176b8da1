// Metro compiles the style sheet; under Jest, classes have no effect.
