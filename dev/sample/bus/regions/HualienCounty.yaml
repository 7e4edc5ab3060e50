operators:
  77:
    name: 太魯閣客運 | Taroko Bus Co., Ltd.

routes:
  - id: 0301
    name: 301
    operators: [77]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 030101
        direction: 0
        stops: |
          花蓮轉運站 花蓮電影城 商校街 花蓮商校 郵政總局 23.9817,121.6058 明義國小 遠東百貨
          花蓮文創園區 中華路 東大門夜市 重慶市場(石藝大街) 信義國小 南濱公園 武聖宮(榮光社區)
          燕聲廣播 仁安社區 阿美麻糬 新天堂樂園 光華樂活創意園區 中華紙漿 大學路口 東華大學
          行政大樓 原住民學院 育成中心 圖書館資訊大樓
      - id: 030102
        direction: 1
        stops: |
          圖書館資訊大樓 育成中心 原住民學院 23.8931,121.5456 行政大樓 東華大學 大學路口
          中華紙漿 光華樂活創意園區 新天堂樂園 阿美麻糬 仁安社區 燕聲廣播 武聖宮(榮光社區)
          南濱公園 信義國小 重慶市場(石藝大街) 東大門夜市 中華路 花蓮文創園區 遠東百貨 明義國小
          23.9817,121.6058 郵政總局 花蓮商校 商校街 花蓮電影城 花蓮轉運站

places: |
  23.99306,121.60318 花蓮轉運站 Hualien Bus Sation
  23.98958,121.60582 花蓮電影城 Hualien movie city
  23.98794,121.60472 商校街 Shang Shau street
  23.98655,121.60186 花蓮商校 National Hualien Commerical High School
  23.98396,121.60391 郵政總局 Chunghwa Post Co., Ltd.
  23.97969,121.60282 明義國小 Ming Yih Primary School
  23.97762,121.60061 遠東百貨 Top City
  23.97568,121.60453 花蓮文創園區 Hualien Cultural Creative Industries Park
  23.97621,121.60889 中華路 Zhonghua Road
  23.97414,121.61113 東大門夜市 Dongdaemun Night Market
  23.97263,121.60924 重慶市場(石藝大街) Chongqing market(Stone handicraft Street)
  23.97085,121.60665 信義國小 Xinyi Elementary School
  23.96770,121.60834 南濱公園 Nanbin Park
  23.96160,121.60436 武聖宮(榮光社區) Wu Sheng Temple (glory community)
  23.95580,121.60170 燕聲廣播 Yan sound broadcasting(RADIO)
  23.95166,121.59975 仁安社區 Union Community
  23.94757,121.59780 阿美麻糬 Jota Food Enterprise Corporation
  23.93946,121.59436 新天堂樂園 Paradiso
  23.93602,121.59436 光華樂活創意園區 Guanghua Lehuoyuan Dist.
  23.92785,121.59222 中華紙漿 Chunghwa Pulp Corporation
  23.89572,121.55437 大學路口 University Intersection
  23.89209,121.54515 東華大學 Dong Hwa University
  23.89346,121.54405 行政大樓 Administration Building
  23.89475,121.54566 原住民學院 College of Indigenous Studies
  23.89813,121.54395 育成中心 Industial Innovation-Incubation center
  23.89753,121.54196 圖書館資訊大樓 Library Information Building
